import { describeApi } from "./api/apiSuite";
import { setUpTestDatabase } from "./testDatabase";

describeApi(setUpTestDatabase().getRepository);
