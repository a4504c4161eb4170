import { createContext, use } from 'react';

export interface PushGateway {
  /** Makes pushes for the signed-in member reach this device. */
  register(token: string): Promise<void>;
  /** Calls back when a push is opened. Returns the way to stop. */
  onNotification(handler: (notification: { id: string; link: string }) => void): () => void;
}

/** What an entry point hands to `start`. */
export interface Services {
  pushGateway?: PushGateway;
  /** A page where people read their mail. The app links to it wherever a code is awaited. */
  mailboxUrl?: string;
}

export const ServicesContext = createContext<Services>({});

export const useServices = () => use(ServicesContext);
