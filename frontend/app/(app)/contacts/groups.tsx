export { GroupsScreen as default } from '@/src/contacts/groups-screen';
