import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation that ignores calls while one is pending. A double tap can outrun `isPending`. */
export function useSingleFlightMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });

  const mutate: typeof mutation.mutate = (...args) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...args);
  };

  return { ...mutation, mutate };
}
