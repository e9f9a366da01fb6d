import { DownloadButton } from '@/ui/download-button';
import { Row } from '@/ui/layout';
import { Footer } from '@/ui/screen';

interface Props {
  name: string;
  pathOf: (format: 'csv' | 'pdf') => string;
}

export function ExportFooter({ name, pathOf }: Props) {
  return (
    <Footer>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <DownloadButton
          grow
          label="CSV"
          aria-label="Export as CSV"
          path={pathOf('csv')}
          file={{ name: `${name}.csv`, mimeType: 'text/csv' }}
        />
        <DownloadButton
          grow
          kind="primary"
          label="Export as PDF"
          path={pathOf('pdf')}
          file={{ name: `${name}.pdf`, mimeType: 'application/pdf' }}
        />
      </Row>
    </Footer>
  );
}
