import { approvalsApi } from '@pabal/contract/approvals';
import { errors } from '@pabal/contract/core/errors';
import { noticesApi } from '@pabal/contract/notices';
import { tasksApi } from '@pabal/contract/tasks';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { Platform, ScrollView } from 'react-native';
import { EnrichedText } from 'react-native-enriched-html';
import { choosePerson, goTo, launchSignedIn, press, pressAndroidBack, settle, type } from './support/app';
import { api } from './support/fake-api';
import { emit } from './support/fake-socket';
import { SAMPLE_ID } from './support/sample';

describe('a list', () => {
  test('shows a skeleton while the server is slow', async () => {
    api.delay(noticesApi.list, 1000);
    await launchSignedIn('/notices');
    expect(screen.getByLabelText('Loading')).toBeVisible();

    await settle(1000);
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
    expect(screen.getByText('Sample title')).toBeVisible();
  });

  test('answers a 500 with a toast, whose retry loads it', async () => {
    api.refuse(noticesApi.list, errors.internal);
    await launchSignedIn('/notices');
    // One in place of the rows, and the toast.
    expect(screen.getAllByText(errors.internal.en).length).toBe(2);

    api.answer(noticesApi.list, {});
    await press('Retry');
    expect(screen.queryByText(errors.internal.en)).not.toBeOnTheScreen();
    expect(screen.getByText('Sample title')).toBeVisible();
  });

  test('drops its rows on a 403, and offers no retry', async () => {
    await launchSignedIn('/notices');
    api.refuse(noticesApi.list, errors.forbidden);
    emit('notice.updated');
    await settle();

    expect(screen.getByText(errors.forbidden.en)).toBeVisible();
    expect(screen.queryByText(/Sample title|Retry/)).not.toBeOnTheScreen();
  });

  test('is read again after a socket event of its own kind', async () => {
    await launchSignedIn('/notices');
    api.answer(noticesApi.list, { items: [{ title: '설 연휴 안내' }] });
    emit('task.updated');
    await settle();
    expect(screen.queryByText('설 연휴 안내')).not.toBeOnTheScreen();

    emit('notice.updated');
    await settle();
    expect(screen.getByText('설 연휴 안내')).toBeVisible();
  });

  test('acceptance 11: a double tap on its title scrolls to the first item', async () => {
    api.answer(noticesApi.list, { items: Array.from({ length: 50 }, () => ({ id: randomUUID() })) });
    await launchSignedIn('/notices');
    fireEvent.scroll(screen.getByTestId('list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 3000 },
        contentSize: { width: 390, height: 4400 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
    const { scrollTo } = ScrollView.prototype;

    await press('Notices', 'heading');
    fireEvent.press(screen.getByRole('heading', { name: 'Notices' }));
    expect(scrollTo).not.toHaveBeenCalled();

    await press('Notices', 'heading');
    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });
});

if (Platform.OS === 'ios')
  test('a rich body reaches its view and its editor with blank lines and links that iOS can read', async () => {
    api.answer(noticesApi.read, {
      body: '<p>하나</p><br /><p><a href="https://a.example/?b&amp;c">R&amp;D</a></p>',
    });
    const html = '<html><p>하나</p><br><p><a href="https://a.example/?b&c">R&amp;D</a></p></html>';
    await launchSignedIn(`/notices/${SAMPLE_ID}`);
    expect(screen.UNSAFE_getByType(EnrichedText).props.children).toBe(html);

    await press('Edit');
    expect(screen.getByLabelText('Body')).toHaveProp('defaultValue', html);
  });

describe('a decision', () => {
  async function decide(button: string) {
    await launchSignedIn(`/approvals/${SAMPLE_ID}`);
    await press(button);
    await type(/Comment|Reason/, '확인했습니다');
    await press(button);
  }

  test.each([
    ['Approve', 'success'],
    ['Reject', 'warning'],
  ])('to %s is felt as a %s', async (button, feedback) => {
    await decide(button);
    expect(notificationAsync.mock.calls).toEqual([[feedback]]);
  });

  test('that meets a 409 says why, and is not felt', async () => {
    api.refuse(approvalsApi.approve, errors.stale);
    await decide('Approve');

    expect(screen.getByText(errors.stale.en)).toBeVisible();
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describe('a form', () => {
  test('sends the day from the date wheel and the choice from the dropdown', async () => {
    await launchSignedIn('/tasks/new');
    await choosePerson('Assignees');
    await type('Title', '재고 실사');
    await press('Due date');
    fireEvent(screen.UNSAFE_getByType('DatePicker'), 'dateChange', new Date(2099, 2, 5, 0, 30));
    await press('Done');
    fireEvent.press(screen.getByText('Normal'));
    await settle();
    fireEvent.press(screen.getByText('High'));
    await press('Issue');

    expect(api.requestsTo(tasksApi.create)).toMatchObject([
      { input: { dueOn: '2099-03-05', priority: 'high' } },
    ]);
  });

  test('keeps a chosen person when Enter is pressed in the search that found them', async () => {
    await launchSignedIn('/approvals/new');
    await press('Approval line');
    await type('Search', 'Sample');
    await press(/Sample name/, 'checkbox');
    fireEvent(screen.getByLabelText('Search'), 'submitEditing');
    await settle();
    expect(screen.getByRole('checkbox', { name: /Sample name/ })).toBeChecked();
  });

  if (Platform.OS === 'android')
    test('asks before the back button throws its text away, and back goes on as far as Home', async () => {
      await launchSignedIn('/tasks');
      await goTo('/tasks/new');
      await type('Title', '재고 실사');
      await pressAndroidBack();
      expect(screen.getByText('Leave without saving?')).toBeVisible();

      await pressAndroidBack();
      expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
      expect(screen.getByDisplayValue('재고 실사')).toBeVisible();

      await pressAndroidBack();
      await press('Leave');
      expect(screen).toHavePathname('/tasks');

      await pressAndroidBack();
      expect(screen.getByRole('link', { name: /Home/, selected: true })).toBeVisible();
    });
});
