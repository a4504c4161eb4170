/** The fax and SMS senders that an operator hands in. */
export type Carriers = object;

declare module '../core/context' {
  interface Links {
    carriers: Carriers;
  }
}
