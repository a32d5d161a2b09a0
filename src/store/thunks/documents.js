import {fetchDocument} from '../../api/files';
import {AppError} from '../../utils/errors';

export function shareDocument({documentType, recordId, fileName}) {
  return async (dispatch, getState, {client, services}) => {
    const bytes = await fetchDocument(client, documentType, recordId);
    const pdfFileName = `${fileName}.pdf`;
    try {
      await services.sharing.sharePdf({fileName: pdfFileName, bytes});
    } catch (cause) {
      throw new AppError('share_failed', {
        message: `Cannot share "${pdfFileName}": ${cause.message}`,
        cause,
      });
    }
  };
}
