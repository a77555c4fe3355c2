import { Refusal } from '@grocer/core/refusal';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useTestAccount } from './queries';

export function ConnectionTest(): ReactElement {
  const testAccount = useTestAccount();
  const [result, setResult] = useState<'passed' | Refusal>();

  async function runTest(): Promise<void> {
    setResult(undefined);
    try {
      await testAccount({});
      setResult('passed');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setResult(error);
    }
  }

  return (
    <>
      <Button label="Test connection" writes onPress={runTest} />
      {result === 'passed' && (
        <Banner
          tone="green"
          icon={CircleCheck}
          title="The connection works"
          detail="Stripe opened a payment page for your shop. Nothing was charged."
        />
      )}
      {result instanceof Refusal && (
        <Banner tone="red" icon={CircleX} title="The test failed" detail={result.message} />
      )}
    </>
  );
}
