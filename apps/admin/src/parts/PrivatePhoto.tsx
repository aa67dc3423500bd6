import { Alert, Box } from '@mui/material';
import type { Endpoint, Input } from '@water/core';
import { type ReactElement, useEffect, useState } from 'react';
import { requestFile } from '../server/request';

/** A photo needs the admin's token, so it is fetched once and shown from memory. Key it by its version. */
export function PrivatePhoto<E extends Endpoint>(props: {
  endpoint: E;
  input: Input<E>;
  title: string;
}): ReactElement {
  const [{ endpoint, input }] = useState(props);
  const [url, setUrl] = useState<string>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    const loading = requestFile(endpoint, input).then(URL.createObjectURL);
    loading.then(setUrl, (error: Error) => setProblem(error.message));
    return () => void loading.then(URL.revokeObjectURL, () => undefined);
  }, [endpoint, input]);
  return (
    <>
      {problem && <Alert severity="error">{problem}</Alert>}
      {url && (
        <Box
          component="a"
          href={url}
          target="_blank"
          rel="noreferrer"
          sx={{ display: 'inline-block' }}
        >
          <Box
            component="img"
            src={url}
            alt={`${props.title}: open at full size`}
            sx={{ minWidth: 44, maxWidth: '100%', maxHeight: 260, borderRadius: 1 }}
          />
        </Box>
      )}
    </>
  );
}
