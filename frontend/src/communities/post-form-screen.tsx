import { communitiesApi } from '@pabal/contract/communities';
import { postKinds } from '@pabal/contract/communities/posts';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { TextField, ToggleField } from '@/src/components/inputs/fields';
import { FormScreen } from '@/src/components/screens/form-screen';
import { useApiForm } from '@/src/hooks/use-form';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { useStrings } from './strings';

export function PostFormScreen() {
  const t = useStrings();
  const [communityId] = useUrlState('communityId');
  const [kind] = useUrlChoice('kind', postKinds);
  const community = useApi(communitiesApi.read, { id: communityId });
  const form = useApiForm(communitiesApi.createPost, {
    defaultValues: { communityId, kind, title: '', body: '', isOpen: false },
    onDone: ({ id }) => router.replace(`/communities/posts/${id}`),
  });

  return (
    <FormScreen
      title={t(`${kind}.new`)}
      second={community.data?.name}
      back={`/communities/${communityId}?tab=${kind}`}
      form={form}
      submitLabel={t('publish')}
    >
      <Card>
        <TextField form={form} name="title" label={t('postTitle')} />
        <TextField multiline form={form} name="body" label={t('body')} style={{ minHeight: 220 }} />
        {kind === 'advice' && (
          <ToggleField form={form} name="isOpen" label={t('open')} hint={t('openHint')} />
        )}
      </Card>
    </FormScreen>
  );
}
