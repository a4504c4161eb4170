import { createCommunity } from '@pabal/backend/communities/communities';
import { inviteToCommunity } from '@pabal/backend/communities/invite';
import { acceptInvitation, setAdviser } from '@pabal/backend/communities/memberships';
import { createPost } from '@pabal/backend/communities/posts';
import { createReply } from '@pabal/backend/communities/replies';
import type { Actor } from '@pabal/backend/core/actor';
import type { PostKind } from '@pabal/contract/communities/posts';
import type { Demo } from './demo';

async function gatherMembers({ ctx, goBack, trader, supplier, association, accountants, outsider }: Demo) {
  goBack(900);
  const id = await createCommunity(ctx, association.admin, { name: '한빛금형협회 회원사 모임' });
  const join = async (who: Actor, address: { orgCode?: string; email?: string }) =>
    acceptInvitation(ctx, who, { id: await inviteToCommunity(ctx, association.admin, { id, ...address }) });

  await join(trader.admin, { orgCode: trader.org.code });
  await join(supplier.admin, { orgCode: supplier.org.code });
  const firm = await join(accountants.admin, { orgCode: accountants.org.code });
  await setAdviser(ctx, association.admin, { id: firm.id, isAdviser: true });
  await join(outsider, { email: outsider.email });
  return id;
}

export async function seedCommunities(demo: Demo) {
  const { ctx, goBack, trader, supplier, association, accountants } = demo;
  const communityId = await gatherMembers(demo);
  const write = (who: Actor, kind: PostKind, title: string, body: string, isOpen = false) =>
    createPost(ctx, who, { communityId, kind, title, body, isOpen });
  const reply = (who: Actor, id: string, text: string) => createReply(ctx, who, { id, text });

  goBack(21, '09:30');
  await write(
    association.admin,
    'board',
    '회계·세무 자문 이용 안내',
    '바른회계법인이 회원사 자문을 맡고 있습니다. 자문 탭에 올린 질문은 작성자와 자문위원만 볼 수 있으니 편하게 문의해 주세요.',
  );

  goBack(9, '14:10');
  const booth = await write(
    association.admin,
    'board',
    '하노이 금형 전시회 공동관 참가사 모집',
    '협회 공동관에 참가할 회원사 여섯 곳을 모집합니다.\n부스 임차료의 절반과 현지 통역은 협회가 지원합니다. 참가를 원하시면 이번 달 말까지 답글을 남겨 주세요.',
  );
  goBack(8, '10:05');
  await reply(trader.manager, booth, '누리무역 참가 희망합니다. 전시품 운송도 공동으로 진행하나요?');
  goBack(8, '11:40');
  await reply(association.admin, booth, '네, 한 회사당 1CBM까지 함께 보냅니다.');

  goBack(3, '16:20');
  await write(
    supplier.employee,
    'board',
    '와이어 방전 가공 여유 물량 받습니다',
    '설비 한 대를 새로 들여 다음 달까지 여유가 있습니다. 급한 물량이 있는 회원사는 쪽지로 도면을 보내 주세요.',
  );

  goBack(12, '11:00');
  const zeroRate = await write(
    supplier.admin,
    'advice',
    '구매확인서를 늦게 받으면 세금계산서는 어떻게 하나요?',
    '수출용 부품을 납품하고 일반 세금계산서를 발급했는데, 거래처에서 구매확인서를 뒤늦게 보내 왔습니다.',
    true,
  );
  goBack(12, '15:25');
  await reply(
    accountants.consultant,
    zeroRate,
    '구매확인서 발급일에 따라 영세율로 수정 발급할 수 있습니다. 확인서와 당초 세금계산서를 보내 주시면 기한부터 확인해 드리겠습니다.',
  );

  goBack(5, '13:45');
  const samples = await write(
    trader.admin,
    'advice',
    '해외 바이어에게 보낸 무상 샘플의 비용 처리',
    '지난 분기에 샘플 세 건을 무상으로 보냈습니다. 어느 계정으로 처리하고 어떤 증빙을 남겨야 할까요?',
  );
  goBack(4, '09:50');
  await reply(
    accountants.consultant,
    samples,
    '견본비로 처리하시고, 송장과 운송장, 바이어의 요청 메일을 함께 보관해 주세요. 정기 자문 때 같이 보겠습니다.',
  );

  goBack(1, '17:05');
  await write(
    trader.employee,
    'advice',
    '해외 출장 중 현금으로 쓴 경비의 증빙',
    '현지 택시비처럼 영수증을 받지 못한 경비는 어떻게 정산하면 될까요?',
  );
}
