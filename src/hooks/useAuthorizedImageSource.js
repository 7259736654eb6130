import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectAccessToken } from '../store/session/sessionSlice';
import { useServices } from './useServices';

/** Returns the expo-image source for a path on the server, or for a local URI without the token. */
export function useAuthorizedImageSource(url) {
  const { apiUrl } = useServices();
  const accessToken = useSelector(selectAccessToken);
  return useMemo(() => {
    if (!url.startsWith('/')) return { uri: url };
    const headers = { Authorization: `Bearer ${accessToken}` };
    return { uri: `${apiUrl}${url}`, headers, cacheKey: url };
  }, [accessToken, apiUrl, url]);
}
