import { communitiesApi } from '@pabal/contract/communities';
import { useState } from 'react';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Card, Section } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { Row } from '@/src/components/row';
import { FormButtons } from '@/src/components/screens/form-screen';
import { InlineList } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { useApiForm } from '@/src/hooks/use-form';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

function ReplyForm({ postId, onSent }: { postId: string; onSent: (replyId: string) => void }) {
  const t = useStrings();
  const form = useApiForm(communitiesApi.reply, {
    defaultValues: { id: postId, text: '' },
    onDone: ({ id }) => onSent(id),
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
  const [lastSentId, setLastSentId] = useState<string>();
  return (
    <Section title={t('replies')} count={count}>
      <InlineList
        list={useList(communitiesApi.replies, { id: postId })}
        empty={{ icon: 'chatbubble-outline', title: t('noReplies') }}
        renderItem={({ author, text, byConsultant, createdAt }) => (
          <Row
            icon={byConsultant ? 'ribbon-outline' : 'person-outline'}
            tone={byConsultant ? 'blue' : 'grey'}
            title={format.person(author)}
            capsules={byConsultant && <Capsule tone="blue" label={t('consultant')} />}
            date={format.recent(createdAt)}
          >
            <Text selectable>{text}</Text>
          </Row>
        )}
      />
      <ReplyForm key={lastSentId} postId={postId} onSent={setLastSentId} />
    </Section>
  );
}
