import { communitiesApi } from '@pabal/contract/communities';
import type { PostKind } from '@pabal/contract/communities/posts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useList } from '@/src/api/queries';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';
import type { TabFrame } from './tab-frame';
import { ThreadCapsules } from './thread-capsules';

const icons = { board: 'newspaper-outline', advice: 'chatbubbles-outline' } as const;

interface Props {
  communityId: string;
  kind: PostKind;
  frame: TabFrame;
  children: ReactNode;
}

export function PostsTab({ communityId, kind, frame, children }: Props) {
  const t = useStrings();
  const format = useFormat();
  const write = () => router.push({ pathname: '/communities/posts/new', params: { communityId, kind } });

  return (
    <ListScreen
      {...frame}
      add={{ label: t(`${kind}.add`), onPress: write }}
      header={children}
      list={useList(communitiesApi.posts, { communityId, kind })}
      empty={{
        icon: icons[kind],
        title: t(`${kind}.none`),
        hint: t(`${kind}.noneHint`),
        action: { label: t(`${kind}.new`), onPress: write },
      }}
      renderItem={(post) => (
        <Row
          icon={icons[kind]}
          title={post.title}
          second={format.person(post.author)}
          capsules={kind === 'advice' && <ThreadCapsules thread={post} />}
          date={format.recent(post.createdAt)}
          figure={post.replyCount || undefined}
          caption={t('replyCaption', { count: post.replyCount })}
          onPress={() => router.push(`/communities/posts/${post.id}`)}
        />
      )}
    />
  );
}
