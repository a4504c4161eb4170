/** The operating system's notifications. `onOpen` gets the link of the one that was tapped. */
export type OpenTray = (onOpen: (link: string) => void) => {
  show(notification: { id: string; title: string; body: string; link: string }): unknown;
  /** Takes down what is still showing. */
  close(): void;
};
