import {fetchDocument} from '../../api/files';
import {AppError} from '../../utils/errors';

export function shareDocument({documentType, recordId, fileName}) {
  return async (dispatch, getState, {client, services}) => {
    const bytes = await fetchDocument(client, documentType, recordId);
    // A reference from the back office can hold path separators.
    const safeFileName = `${fileName.replace(/[^\w-]+/g, '-')}.pdf`;
    try {
      await services.sharing.sharePdf({fileName: safeFileName, bytes});
    } catch (cause) {
      throw new AppError('share_failed', {
        message: `Cannot share "${safeFileName}": ${cause.message}`,
        cause,
      });
    }
  };
}
