import type { OpenTray } from './tray-shape';

export const openTray: OpenTray = (onOpen) => {
  const showing: Notification[] = [];
  return {
    show({ id, title, body, link }) {
      // With one tag, several tabs show it once.
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        onOpen({ id, link });
      };
      showing.push(notification);
    },
    close: () => showing.forEach((notification) => notification.close()),
  };
};
