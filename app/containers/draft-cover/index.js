export { LockedDraftContainer as DraftCoverContainer } from 'containers/locked-draft';
