import { beforeEach } from "vitest";

import { createInMemoryRepository } from "@test/fakes/inMemoryRepository";

import { describeApi } from "./api/apiSuite";

let repository;

beforeEach(() => {
  repository = createInMemoryRepository();
});

describeApi(() => repository);
