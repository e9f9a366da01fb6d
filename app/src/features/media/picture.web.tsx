import { useQuery } from '@tanstack/react-query';
import { UnreachableError } from '@treejobs/domain/api/client';
import { useEffect, useState } from 'react';
import type { PictureProps } from './picture';

const HELD_MS = 10 * 60_000;

/** A browser already caches and decodes off the main thread, so expo-image would only add to the download. */
function Img({ uri, label, fit, onError }: PictureProps) {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

/** An img can't send the session token, so the bytes are fetched first, and held with the account's queries. */
function PrivateImg({ uri, token, onError, ...img }: PictureProps) {
  const { data, isError, isFetching } = useQuery({
    queryKey: ['private-picture', uri],
    async queryFn({ signal }) {
      const response = await fetch(uri, { headers: { authorization: `Bearer ${token}` }, signal }).catch(
        (cause: unknown) => Promise.reject(new UnreachableError(cause)),
      );
      if (!response.ok) throw new Error(`The server answered ${response.status}`);
      return response.blob();
    },
    staleTime: 'static',
    gcTime: HELD_MS,
    // With no signal, the service worker may have a copy.
    networkMode: 'always',
    meta: { isLocal: true },
  });
  const [local, setLocal] = useState<string>();

  useEffect(() => {
    const made = data && URL.createObjectURL(data);
    setLocal(made);
    return () => void (made && URL.revokeObjectURL(made));
  }, [data]);
  useEffect(() => {
    if (isError && !isFetching) onError?.();
  }, [isError, isFetching, onError]);

  return local && <Img {...img} uri={local} />;
}

export function Picture(props: PictureProps) {
  return props.token ? <PrivateImg {...props} /> : <Img {...props} />;
}
