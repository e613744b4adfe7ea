import type { Block, Certificate } from './certificate';

function remainder(block: Block, shown: ReadonlySet<string>): Block[] {
  if ('facts' in block) {
    const facts = block.facts.filter(({ id, value }) => value !== '' && !shown.has(id));
    return facts.length > 0 ? [{ ...block, facts }] : [];
  }
  switch (block.kind) {
    case 'signatures': {
      const signatures = block.signatures.filter(({ id }) => !shown.has(id));
      return signatures.length > 0 ? [{ ...block, signatures }] : [];
    }
    case 'plan':
      return shown.has('plan') ? [] : [block];
    case 'samples':
      return block.samples.length > 0 ? [block] : [];
    case 'table':
      return block.rows.length > 0 ? [block] : [];
    case 'photos':
      return block.photos.length > 0 ? [block] : [];
    default:
      return [block];
  }
}

function remaining(blocks: Block[], shown: ReadonlySet<string>): Block[] {
  const left = blocks.flatMap((block) => remainder(block, shown));
  return left.filter((block, i) => {
    if (block.kind !== 'subheading' || block.verdict) return true;
    const next = left[i + 1];
    return next !== undefined && next.kind !== 'subheading';
  });
}

/** The certificate without what is empty or is `shown` elsewhere, and without the headings that this leaves bare. */
export function prune(certificate: Certificate, shown: ReadonlySet<string>): Certificate {
  return {
    ...certificate,
    lead: remaining(certificate.lead, shown),
    sections: certificate.sections
      .map((section) => ({ ...section, blocks: remaining(section.blocks, shown) }))
      .filter((section) => section.blocks.length > 0),
  };
}
