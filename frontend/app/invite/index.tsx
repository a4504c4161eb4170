import { officeScreen } from '@/src/shell/office-screen';

export default officeScreen('InviteCodeScreen');
