/// <reference lib="webworker" />
import type { PushMessage } from '@grocer/core/notices/notice';

export function registerPushHandlers(worker: ServiceWorkerGlobalScope): void {
  worker.addEventListener('push', (event) => {
    if (!event.data) return;
    const { title, body, path }: PushMessage = event.data.json();
    // Without `renotify`, a notification that replaces one with the same tag is silent.
    const options = { body, icon: '/icon-192.png', tag: path, renotify: true, data: path };
    event.waitUntil(worker.registration.showNotification(title, options));
  });

  worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    // Navigating a window that is already open could discard an unsaved form.
    event.waitUntil(worker.clients.openWindow(event.notification.data));
  });
}
