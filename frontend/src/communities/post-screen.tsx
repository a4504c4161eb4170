import { communitiesApi } from '@pabal/contract/communities';
import { useApi } from '@/src/api/queries';
import { FeaturedCard } from '@/src/components/card';
import { confirm } from '@/src/components/overlays/prompts';
import { DetailScreen } from '@/src/components/screens/screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { Replies } from './replies';
import { useStrings } from './strings';
import { ThreadCapsules } from './thread-capsules';

export function PostScreen() {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const [id] = useUrlState('id');
  const query = useApi(communitiesApi.post, { id });
  const { kind = 'board', communityId = '', communityName, isOpen, actions = [] } = query.data ?? {};
  const back = `/communities/${communityId}?tab=${kind}`;
  const setOpen = useAction(communitiesApi.setPostOpen);
  const deletion = useAction(communitiesApi.deletePost, {
    success: t('deleted'),
    onDone: () => goBack(back),
  });

  async function toggleOpen() {
    const question = { title: t('openTitle'), text: t('openText'), action: t('openAction') };
    if (isOpen || (await confirm({ ...question, icon: 'people-outline' })))
      setOpen.run({ id, isOpen: !isOpen });
  }

  async function remove() {
    const question = { title: t('deleteTitle'), text: t('deleteText'), action: common('delete') };
    if (await confirm({ ...question, danger: true })) deletion.run({ id });
  }

  return (
    <DetailScreen
      title={t(`${kind}.one`)}
      second={communityName}
      back={back}
      query={query}
      menu={[
        actions.includes('setOpen') && {
          label: t(isOpen ? 'makePrivate' : 'open'),
          icon: isOpen ? 'lock-closed-outline' : 'people-outline',
          onPress: toggleOpen,
        },
        actions.includes('delete') && {
          label: common('delete'),
          icon: 'trash-outline',
          tone: 'red',
          onPress: remove,
        },
      ]}
    >
      {(post) => (
        <>
          <FeaturedCard
            headline={post.title}
            capsules={kind === 'advice' && <ThreadCapsules thread={post} />}
            date={format.dateTime(post.createdAt)}
          >
            <Text variant="second">{format.person(post.author)}</Text>
            <Text selectable>{post.body}</Text>
          </FeaturedCard>
          {!deletion.isPending && <Replies postId={id} count={post.replyCount} />}
        </>
      )}
    </DetailScreen>
  );
}
