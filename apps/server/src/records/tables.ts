import type { FileRef, Instant } from '@airtest/domain';

/** Indexes for the office, worked out from the records as they arrive. */
export interface RecordsTables {
  /** Everything that a certificate can be found by. One term's rows are in date order, so a search reads one page. */
  certificateTerms: { consultancyId: string; term: string; issuedAt: Instant; reportId: string };
  /** `recordId` is the pump run, set-up field or report that names the item. */
  equipmentUses: { consultancyId: string; recordId: string; equipmentId: string; testId: string };
  /** Files that a certificate names and that were not here when it arrived. */
  awaitedFiles: { consultancyId: string; ref: FileRef; reportId: string };
}
