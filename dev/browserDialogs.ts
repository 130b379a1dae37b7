import type { Dialogs } from '../src/types/device';

function createElement(tagName: string, properties: object): HTMLElement {
  return Object.assign(document.createElement(tagName), properties);
}

export const browserDialogs: Dialogs = {
  confirmDestructiveAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      const form = createElement('form', { method: 'dialog' });
      form.append(
        createElement('button', { textContent: cancelLabel }),
        createElement('button', { textContent: confirmLabel, value: 'confirm' }),
      );
      const dialog = document.body.appendChild(document.createElement('dialog'));
      dialog.append(
        createElement('h3', { textContent: title }),
        createElement('p', { textContent: message }),
        form,
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
      dialog.showModal();
    }),
};
