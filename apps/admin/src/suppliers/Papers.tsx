import { Box, Typography } from '@mui/material';
import { adminApi, type SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { formatMoment, inWords } from '../parts/format';
import { Panel } from '../parts/Panel';
import { PrivatePhoto } from '../parts/PrivatePhoto';

function Paper({
  id,
  kind,
  stage,
  uploadedAt,
}: SupplierFile['documents'][number] & { id: string }): ReactElement {
  const title = `${inWords(kind)}${stage === 'requested' ? ', new' : ''}`;
  return (
    <Box component="figure" sx={{ m: 0 }}>
      <Typography component="figcaption" variant="body2" color="textSecondary" gutterBottom>
        {title}, sent {formatMoment(uploadedAt)}
      </Typography>
      <PrivatePhoto
        key={id + uploadedAt}
        endpoint={adminApi.getSupplierDocument}
        input={{ id, kind, stage }}
        title={title}
      />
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
