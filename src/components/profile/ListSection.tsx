import type { PropsWithChildren } from 'react';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { SectionHeading } from '../common/SectionHeading';

export function ListSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}
