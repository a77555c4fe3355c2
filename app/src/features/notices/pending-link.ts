export interface OrderLink {
  storeId: string;
  orderId: string;
}

// Module state, because switching stores remounts every component under the navigator.
let pendingLink: OrderLink | undefined;

export function setPendingLink(link: OrderLink): void {
  pendingLink = link;
}

export function consumePendingLink(): OrderLink | undefined {
  const link = pendingLink;
  pendingLink = undefined;
  return link;
}
