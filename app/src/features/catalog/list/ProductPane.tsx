import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useRef, useState } from 'react';
import { useGo } from '../../../navigation/use-go';
import { EmptyState } from '../../../ui/EmptyState';
import { DiscardSheet } from '../../../ui/form/LeaveGuard';
import { ProductEditor } from '../edit/ProductEditor';

interface ProductPaneProps {
  productId: string | undefined;
  branchId: string;
}

/** The editor beside the list. It follows `productId`, but asks first if that would discard changes. */
export function ProductPane({ productId, branchId }: ProductPaneProps): ReactElement {
  const go = useGo();
  const [openId, setOpenId] = useState(productId);
  const [isDirty, setIsDirty] = useState(false);
  if (productId !== openId && !isDirty) setOpenId(productId);

  function closePane(): void {
    setIsDirty(false);
    go.setParams({ selected: undefined });
  }

  if (!openId) {
    return <EmptyState icon={Package} title="Choose a product" detail="Its details and stock appear here." />;
  }
  return (
    <>
      <ProductEditor
        key={openId}
        productId={openId}
        branchId={branchId}
        onDirtyChange={setIsDirty}
        onDeleted={closePane}
      />
      {productId !== openId && (
        <SwitchPrompt
          onDiscard={() => setIsDirty(false)}
          onCancel={() => go.setParams({ selected: openId })}
        />
      )}
    </>
  );
}

/** `DiscardSheet` also calls `onClose` after a discard, which must not count as cancelling. */
function SwitchPrompt({
  onDiscard,
  onCancel,
}: {
  onDiscard: () => void;
  onCancel: () => void;
}): ReactElement {
  const hasDiscarded = useRef(false);
  return (
    <DiscardSheet
      onDiscard={() => {
        hasDiscarded.current = true;
        onDiscard();
      }}
      onClose={() => {
        if (!hasDiscarded.current) onCancel();
      }}
    />
  );
}
