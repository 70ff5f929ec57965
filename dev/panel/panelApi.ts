import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { loadSampleInBrowser } from '../demoWeek/loadSampleInBrowser';
import { seedDemoWeek } from '../demoWeek/seedDemoWeek';
import { API_PATH, PANEL_API_PATH } from '../vite/proxyPaths';

export const USES_FAKE_SERVER =
  import.meta.env.VITE_USES_FAKE_SERVER === 'true';
const IS_DEMO_REGION = import.meta.env.VITE_IS_DEMO_REGION === 'true';

interface PanelResource<Resource> {
  data: Resource | undefined;
  isPending: boolean;
  error: Error | null;
  updateResource: (changes: Partial<Resource>) => void;
}

/** Reads `path` of the panel API with GET, and updates it optimistically with PATCH. */
export function usePanelResource<Resource>(
  path: string,
): PanelResource<Resource> {
  const url = PANEL_API_PATH + path;
  const queryKey = [url];
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: async () => (await axios.get<Resource>(url)).data,
  });
  const update = useMutation({
    mutationFn: (changes: Partial<Resource>) => axios.patch(url, changes),
    // Mutations of one scope run in order.
    scope: { id: url },
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
  return {
    data: query.data,
    isPending: query.isPending,
    error: update.error ?? query.error,
    updateResource(changes) {
      queryClient.setQueryData(queryKey, { ...query.data, ...changes });
      update.mutate(changes);
    },
  };
}

export async function resetDemo(): Promise<void> {
  await axios.post(`${PANEL_API_PATH}/reset`);
  if (IS_DEMO_REGION) {
    await seedDemoWeek(API_PATH, loadSampleInBrowser);
  }
}
