import { approvalsApi } from '@pabal/contract/approvals';
import { peopleApi } from '@pabal/contract/people';
import { scheduleApi } from '@pabal/contract/schedule';
import { workLogsApi } from '@pabal/contract/work-logs';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { launchSignedIn, press, settle, type } from './support/app';
import { api } from './support/fake-api';
import { SAMPLE_ID } from './support/sample';

const [ann, zoe] = ['Ann', 'Zoe'].map((name) => ({ id: randomUUID(), name, role: 'manager' }));

test('a request that is written again names each approver once, and none who has left', async () => {
  api.answer(peopleApi.directory, { members: [ann, zoe] });
  const steps = [zoe.id, randomUUID(), ann.id, zoe.id].map((approverId) => ({
    id: randomUUID(),
    approverId,
  }));
  api.answer(approvalsApi.read, ({ id }) => (id === SAMPLE_ID ? { steps } : {}));
  await launchSignedIn(`/approvals/${SAMPLE_ID}`);
  await press('Write again');

  expect(api.requestsTo(approvalsApi.create)).toMatchObject([
    { input: { draft: true, approverIds: [zoe.id, ann.id] } },
  ]);
});

test("a link to edit someone else's event opens the event", async () => {
  api.answer(scheduleApi.read, { actions: [] });
  await launchSignedIn(`/schedule/${SAMPLE_ID}/edit`);
  expect(screen).toHavePathname(`/schedule/${SAMPLE_ID}`);
});

describe('a work log', () => {
  async function changeProject(from: string | RegExp, to: RegExp) {
    for (const text of [from, to]) {
      fireEvent.press(screen.getByText(text));
      await settle();
    }
  }

  test("takes an entry's client from its project, unless another one was typed", async () => {
    api.answer(workLogsApi.forDay, { log: null });
    api.answer(workLogsApi.listProjects, {
      items: [
        { id: randomUUID(), name: 'Pump', client: 'Hanul' },
        { id: randomUUID(), name: 'Mould', client: 'Daehan' },
      ],
    });
    await launchSignedIn('/work-logs/edit');
    await changeProject('No project', /^Pump/);
    await changeProject(/^Pump/, /^Mould/);
    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Daehan');

    await type('Client', 'Their agent');
    await changeProject(/^Mould/, /^Pump/);
    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Their agent');
  });

  test('goes back to whoever rejected it, and not to the approver of a later day', async () => {
    api.answer(peopleApi.directory, { members: [ann, zoe] });
    api.answer(workLogsApi.suggestions, { approverId: ann.id });
    api.answer(workLogsApi.forDay, { log: { state: 'rejected', approverId: zoe.id } });
    await launchSignedIn('/work-logs/edit');
    await press('Submit');

    expect(api.requestsTo(workLogsApi.save)).toMatchObject([{ input: { submitTo: zoe.id } }]);
  });
});
