import { faxSmsApi } from '@pabal/contract/fax-sms';
import { orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import { screen } from '@testing-library/react-native';
import { goTo, launchSignedIn, press, settle } from './support/app';
import { api } from './support/fake-api';
import { emit } from './support/fake-socket';
import { SAMPLE_ID } from './support/sample';

test('an employee who follows a link to an admin’s form is led away before typing anything', async () => {
  await launchSignedIn('/more');
  api.answer(sessionsApi.me, { member: { role: 'employee' } });
  emit('member.updated');
  await settle();

  for (const [form, fallback] of [
    ['/notices/new', '/notices'],
    ['/members/new', '/more'],
    ['/fax-sms/bulk', '/fax-sms/sent'],
    ['/more/organization', '/more'],
  ]) {
    await goTo(form);
    expect(screen).toHavePathname(fallback);
  }
});

test.each([
  [640, 'Stopped for 640 recipients'],
  [0, 'Too late: the carrier already has them all'],
])('a stop that holds back %i says “%s”', async (stopped, words) => {
  api.answer(faxSmsApi.stopJob, { stopped });
  await launchSignedIn(`/fax-sms/sent/${SAMPLE_ID}`);
  await press('Stop sending');
  expect(api.requestsTo(faxSmsApi.stopJob)).toEqual([]);

  await press('Stop sending');
  expect(screen.getByText(words)).toBeVisible();
});

test('a removed member leaves the list, even when a slow read of it began before the removal', async () => {
  api.answer(orgsApi.listMembers, { items: [{ name: 'Leaver' }] });
  await launchSignedIn('/members');
  api.delay(orgsApi.listMembers, 4000);
  emit('member.updated');
  await settle();
  await goTo(`/members/${SAMPLE_ID}/remove`);
  await press('Successor');
  await press(/Sample name/, 'radio');

  api.answer(orgsApi.listMembers, { items: [{ name: 'Stayer' }] });
  await press('Hand over and remove');
  await settle(4000);
  expect(screen.getByText(/Leaver|Stayer/)).toHaveTextContent('Stayer');
});
