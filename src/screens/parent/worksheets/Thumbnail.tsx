import { usePageOptions } from '@/hooks/usePageOptions';
import type { Worksheet } from '@/types/worksheets';
import { PageView } from './PageView';

/** A component of its own, so that a change to its tile does not build the page again. */
export function Thumbnail({ worksheet, width }: { worksheet: Worksheet; width: number }) {
  const options = usePageOptions();
  return <PageView page={worksheet.createPage()} options={options} width={width} />;
}
