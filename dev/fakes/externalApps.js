/** Stands in for the share sheet, the maps app and the dialer. */
export function createFakeExternalApps({activityLog}) {
  let areLinksFailing = false;

  async function openLink(link) {
    if (areLinksFailing) {
      throw new Error(`No app handles links of type "${link.type}"`);
    }
    activityLog.addEntry('link', link);
  }

  return {
    sharing: {sharePdf: async pdf => activityLog.addEntry('pdf', pdf)},
    links: {
      openDirections: destination =>
        openLink({type: 'directions', destination}),
      openDialer: phone => openLink({type: 'dialer', phone}),
    },
    controls: {
      getSharedPdfs: () => activityLog.getEntries('pdf'),
      getOpenedLinks: () => activityLog.getEntries('link'),
      setLinksFailing(isFailing) {
        areLinksFailing = isFailing;
      },
    },
  };
}
