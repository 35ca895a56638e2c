import { recordSession } from "../builders/recordSession";
import { createFakePhone, type FakePhone } from "../fakePhone";
import { renderApp } from "./renderApp";
import { pressControl } from "./userActions";
import { storeSessions } from "../stores/seedStorage";

const TEST_RECORDS = [
  recordSession({
    id: "new",
    title: "New test",
    startedAt: "2027-01-13T07:00:00Z",
    paceSeconds: 118,
  }),
  recordSession({
    id: "old",
    title: "Old test",
    startedAt: "2027-01-05T07:00:00Z",
    paceSeconds: 120,
  }),
];

/** Launches the whole app with two 2,000 m tests saved, by default, and opens History. */
export async function renderHistory({
  hasSubscription = false,
  records = TEST_RECORDS,
} = {}): Promise<FakePhone> {
  const phone = createFakePhone();
  phone.billing.setState({ activePlan: hasSubscription ? "yearly" : null });
  await storeSessions(phone, records);
  await renderApp(phone);
  await pressControl(phone, "tab", "History");
  return phone;
}
