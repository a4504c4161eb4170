import type { Endpoint } from './core/endpoint';
import { approvalsApi } from './approvals';
import { authApi } from './auth';
import { communitiesApi } from './communities';
import { contactsApi } from './contacts';
import { documentsApi } from './documents';
import { driveApi } from './drive';
import { faxSmsApi } from './fax-sms';
import { filesApi } from './files';
import { handoverApi } from './handover';
import { homeApi } from './home';
import { linksApi } from './links';
import { messagesApi } from './messages';
import { noticesApi } from './notices';
import { notificationsApi } from './notifications';
import { orgsApi } from './orgs';
import { peopleApi } from './people';
import { previewsApi } from './previews';
import { receiptsApi } from './receipts';
import { scheduleApi } from './schedule';
import { sessionsApi } from './sessions';
import { systemApi } from './system';
import { tasksApi } from './tasks';
import { transfersApi } from './transfers';
import { workLogsApi } from './work-logs';

export const allEndpoints = [
  approvalsApi,
  authApi,
  communitiesApi,
  contactsApi,
  documentsApi,
  driveApi,
  faxSmsApi,
  filesApi,
  handoverApi,
  homeApi,
  linksApi,
  messagesApi,
  noticesApi,
  notificationsApi,
  orgsApi,
  peopleApi,
  previewsApi,
  receiptsApi,
  scheduleApi,
  sessionsApi,
  systemApi,
  tasksApi,
  transfersApi,
  workLogsApi,
].flatMap((api) => Object.values<Endpoint>(api));
