import {AppError} from '../utils/errors';

const MAX_PAGE_SIZE = 200;

/** Fetches one page of a list and checks that it is one. */
export async function fetchPage(client, url, params, config) {
  const {data} = await client.get(url, {...config, params});
  if (!Array.isArray(data.items)) {
    throw new AppError('invalid_response', {
      message: `${url} answered without "items"`,
    });
  }
  return data;
}

/** Follows `nextCursor` and returns the first page with the items of all pages. */
export async function fetchAllPages(client, url, params) {
  const firstPage = await fetchPage(client, url, {
    ...params,
    limit: MAX_PAGE_SIZE,
  });
  if (!firstPage.nextCursor) {
    return firstPage;
  }
  const rest = await fetchAllPages(client, url, {
    ...params,
    cursor: firstPage.nextCursor,
  });
  return {
    ...firstPage,
    items: [...firstPage.items, ...rest.items],
    nextCursor: null,
  };
}

/** Sends a write and returns the record, provided that the response names `recordId`. */
export async function writeRecord(client, recordId, config) {
  const {data} = await client.request({method: 'post', ...config});
  if (data.id !== recordId) {
    throw new AppError('invalid_response', {
      message: `${config.url} answered with id "${data.id}"; expected "${recordId}"`,
    });
  }
  return data;
}

export async function fetchRecord(client, url) {
  return (await client.get(url)).data;
}
