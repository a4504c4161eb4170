import { start } from '@/src/start';

start({ mailboxUrl: process.env.EXPO_PUBLIC_MAILBOX_URL });
