import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useIssueDealCodeMutation } from '../../lib/api/deals';
import type { DealUse } from '../../lib/api/generated/endpoints';

/** Returns the action that gets a code for the deal, and whether it is running. */
export function useCodeRequest(dealId: string, onCode: (dealUse: DealUse) => void) {
  const requireConnection = useRequireConnection();
  const [issueDealCode] = useIssueDealCodeMutation();
  return useAsyncAction(async () => {
    if (requireConnection()) {
      onCode(await issueDealCode({ id: dealId }).unwrap());
    }
  });
}
