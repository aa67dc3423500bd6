import { Alert, Box, Typography } from '@mui/material';
import { adminApi, type SupplierFile } from '@water/core/admin';
import { type ReactElement, useEffect, useState } from 'react';
import { formatMoment, inWords } from '../parts/format';
import { Panel } from '../parts/Panel';
import { requestFile } from '../server/request';

/** A photo needs the admin's token, so it is fetched and shown from memory. */
function Paper({
  id,
  kind,
  stage,
  uploadedAt,
}: SupplierFile['documents'][number] & { id: string }): ReactElement {
  const [url, setUrl] = useState<string>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    const loading = requestFile(adminApi.getSupplierDocument, { id, kind, stage }).then(
      URL.createObjectURL,
    );
    loading.then(setUrl, (error: Error) => setProblem(error.message));
    return () => void loading.then(URL.revokeObjectURL, () => undefined);
  }, [id, kind, stage, uploadedAt]);
  const title = `${inWords(kind)}${stage === 'requested' ? ', new' : ''}`;
  return (
    <Box component="figure" sx={{ m: 0 }}>
      <Typography component="figcaption" variant="body2" color="textSecondary" gutterBottom>
        {title}, sent {formatMoment(uploadedAt)}
      </Typography>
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
            alt={`${title}: open at full size`}
            sx={{ minWidth: 44, maxWidth: '100%', maxHeight: 260, borderRadius: 1 }}
          />
        </Box>
      )}
    </Box>
  );
}

export function Papers({ file }: { file: SupplierFile }): ReactElement {
  return (
    <Panel title="Papers">
      {file.documents.length === 0 && <Typography>The owner has sent no photo yet.</Typography>}
      {file.documents.map((paper) => (
        <Paper key={paper.kind + paper.stage} id={file.id} {...paper} />
      ))}
    </Panel>
  );
}
