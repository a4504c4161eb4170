import { useIdentity } from '@/src/api/session';
import { Screen } from '@/src/components/screens/screen';

export function HomeScreen() {
  const { member, org } = useIdentity();
  return (
    <Screen title={member.name} second={org?.name}>
      {null}
    </Screen>
  );
}
