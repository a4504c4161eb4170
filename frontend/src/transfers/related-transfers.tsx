import type { Transfer } from '@pabal/contract/transfers/records';
import { useState } from 'react';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Section } from '@/src/components/card';
import { Row } from '@/src/components/row';
import { useSelection } from '@/src/components/screens/split-view';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

// A circular can draw hundreds of replies.
const AT_A_TIME = 20;

export function RelatedTransfers({ related }: Pick<Transfer, 'related'>) {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { select } = useSelection('/transfers');
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Section title={t('related')} count={related.length}>
      {related.slice(0, shown).map(({ id, relation, title, fromOrgName, sentAt, isSuperseded }) => (
        <Row
          key={id}
          icon="link-outline"
          tone="blue"
          title={title}
          second={fromOrgName}
          capsules={
            <>
              <Capsule label={t(relation)} />
              {isSuperseded && relation !== 'corrects' && <Capsule tone="amber" label={t('superseded')} />}
            </>
          }
          date={format.recent(sentAt)}
          onPress={() => select(id)}
        />
      ))}
      {shown < related.length && (
        <Button kind="quiet" label={common('showMore')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}
