interface Tapped {
  id: string;
  link: string;
}

/** The operating system's notifications. */
export type OpenTray = (onOpen: (notification: Tapped) => void) => {
  show(notification: Tapped & { title: string; body: string }): unknown;
  /** Takes down what is still showing. */
  close(): void;
};
