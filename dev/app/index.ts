import { start } from '@/src/start';
import { localPushGateway } from './local-push-gateway';

start({ pushGateway: localPushGateway, mailboxUrl: process.env.EXPO_PUBLIC_MAILBOX_URL });
