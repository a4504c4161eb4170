// One chunk, because code that two chunks share would move back into the first load.
export { EditContactScreen, NewContactScreen } from '@/src/contacts/contact-form';
export { ContactsScreen } from '@/src/contacts/contacts-screen';
export { GroupsScreen } from '@/src/contacts/groups-screen';
export { ImportScreen } from '@/src/contacts/import-screen';
export { BulkFormScreen } from '@/src/fax-sms/bulk-form-screen';
export { FaxFormScreen } from '@/src/fax-sms/fax-form-screen';
export { InboxScreen } from '@/src/fax-sms/inbox-screen';
export { SentScreen } from '@/src/fax-sms/sent-screen';
export { RemoveMemberScreen } from '@/src/handover/remove-member-screen';
export { DepartmentsScreen } from '@/src/orgs/departments-screen';
export { EditMemberScreen, InviteMemberScreen } from '@/src/orgs/member-forms';
export { MembersScreen } from '@/src/orgs/members-screen';
export { OrganizationScreen } from '@/src/orgs/organization-screen';
