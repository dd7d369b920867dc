import { findProEntitlement, type Entitlement } from '@gabarit/core/schemas/entitlement';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Product } from '../../platform/billing';
import { useAccount } from '../useServices';

interface ProAccess {
  entitlement: Entitlement | undefined;
  productsQuery: UseQueryResult<Product[]>;
  /** Nothing is on sale, so Pro content is open to everyone. */
  isFree: boolean;
}

export function useProAccess(): ProAccess {
  const { entitlements, platform } = useAccount();
  const entitlement = useStore(entitlements.store, (list) => findProEntitlement(list, Date.now()));
  const productsQuery = useQuery({ queryKey: ['products'], queryFn: () => platform.billing.listProducts() });
  return { entitlement, productsQuery, isFree: productsQuery.data?.length === 0 };
}
