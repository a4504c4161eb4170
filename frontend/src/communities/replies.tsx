import { communitiesApi } from '@pabal/contract/communities';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Card, Section } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { FormButtons } from '@/src/components/screens/form-screen';
import { InlineList } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { TimelineStep } from '@/src/components/timeline';
import { useApiForm } from '@/src/hooks/use-form';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

function ReplyForm({ postId }: { postId: string }) {
  const t = useStrings();
  const blank = { id: postId, text: '' };
  const form = useApiForm(communitiesApi.reply, {
    defaultValues: blank,
    onDone: (): void => form.reset(blank),
  });
  return (
    <Card>
      <TextField multiline form={form} name="text" label={t('yourReply')} />
      <FormButtons form={form} submitLabel={t('reply')} />
    </Card>
  );
}

export function Replies({ postId, count }: { postId: string; count: number }) {
  const t = useStrings();
  const format = useFormat();
  const list = useList(communitiesApi.replies, { id: postId });
  return (
    <Section title={t('replies')} count={count}>
      <Card>
        <InlineList
          joined
          list={list}
          empty={{ icon: 'chatbubble-outline', title: t('noReplies') }}
          renderItem={({ id, author, text, byConsultant, createdAt }) => (
            <TimelineStep
              icon={byConsultant ? 'ribbon-outline' : 'person-outline'}
              tone={byConsultant ? 'blue' : 'grey'}
              title={format.person(author)}
              capsules={byConsultant && <Capsule tone="blue" label={t('consultant')} />}
              date={format.recent(createdAt)}
              isLast={id === list.items?.at(-1)?.id}
            >
              <Text selectable>{text}</Text>
            </TimelineStep>
          )}
        />
      </Card>
      <ReplyForm postId={postId} />
    </Section>
  );
}
