import { useQuery } from '@tanstack/react-query';

/** The verses as data[surah - 1][verse - 1]. The text is 1.3 MB, so it loads on first use. */
export function useQuranText() {
    const { data, error, refetch } = useQuery({
        queryKey: [null, 'quranText'],
        queryFn: async () => (await import('../data/quranText.generated.json')).default,
        // On a phone the text is in the bundle, and needs no connection.
        networkMode: 'offlineFirst',
        staleTime: Infinity,
        gcTime: Infinity,
    });
    return { data, error, isStale: false, retry: () => refetch() };
}
