import IdCard from 'lucide-react-native/icons/id-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';

export function RefusalNotices({ messages }: { messages: string[] }): ReactElement[] {
  return messages.map((message) => <Banner key={message} tone="red" icon={TriangleAlert} title={message} />);
}

export function AgeCheckNotice({ minimumAge }: { minimumAge: number | null }): ReactElement | null {
  if (minimumAge === null) return null;
  return (
    <Banner
      tone="blue"
      icon={IdCard}
      title="Have your ID ready"
      detail={`Whoever takes this order must be ${minimumAge} or over.`}
    />
  );
}
