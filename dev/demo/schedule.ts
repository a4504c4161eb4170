import { communities } from '@pabal/backend/communities/tables';
import type { Staff } from '@pabal/backend/core/actor';
import { one } from '@pabal/backend/core/db/database';
import { createEvent } from '@pabal/backend/schedule/editing';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { scheduleApi } from '@pabal/contract/schedule';
import type { Demo } from './demo';

export async function seedSchedule({ ctx, day, goBack, trader, accountants }: Demo) {
  const { admin, manager, employee, clerk } = trader;
  const community = one(await ctx.db.select().from(communities));

  const at = (offset: number, from: string, to: string) => ({
    start: `${day(offset)}T${from}:00+09:00`,
    end: `${day(offset)}T${to}:00+09:00`,
  });
  const days = (first: number, last = first) => ({ allDay: true, start: day(first), end: day(last) });
  const plan = (
    owner: Staff,
    title: string,
    details: Omit<InputOf<typeof scheduleApi.create>, 'title'>,
    ...attendees: Staff[]
  ) =>
    createEvent(
      ctx,
      owner,
      scheduleApi.create.input.parse({
        title,
        ...details,
        attendeeIds: attendees.map(({ memberId }) => memberId),
      }),
    );

  goBack(60);
  await plan(manager, '주간 영업 회의', {
    ...at(-56, '09:30', '10:30'),
    location: '3층 회의실',
    shared: true,
    recurrence: 'weekly',
  });
  await plan(clerk, '급여·경비 마감', { ...days(-45), shared: true, recurrence: 'monthly' });
  await plan(accountants.consultant, '정기 세무 자문', {
    ...at(-25, '15:00', '17:00'),
    location: '한빛금형협회 세미나실',
    recurrence: 'monthly',
    communityId: community.id,
  });

  goBack(8);
  await plan(employee, '평택항 선적 입회', {
    ...at(-3, '13:00', '17:00'),
    location: '평택항 동부두',
    shared: true,
  });
  await plan(manager, '하노이 출장', { ...days(11, 13), location: '베트남 하노이', shared: true });
  await plan(clerk, '최민재 연차', { ...days(4), shared: true });
  await plan(admin, '주거래 은행 대출 연장 상담', {
    ...at(1, '11:00', '12:00'),
    location: '구로디지털 지점',
  });
  await plan(employee, '치과 예약', at(5, '18:30', '19:30'));

  goBack(2, '16:20');
  await plan(
    manager,
    '새봄정밀 금형 시사출 결과 검토',
    { ...at(0, '14:00', '15:30'), location: '본사 접견실' },
    employee,
    admin,
  );
}
