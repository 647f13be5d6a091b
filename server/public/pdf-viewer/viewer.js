/* global document, window */
import { AnnotationMode, getDocument, GlobalWorkerOptions, PasswordResponses } from '../pdfjs/legacy/build/pdf.min.mjs';
import { EventBus, PDFLinkService, PDFViewer } from '../pdfjs/legacy/web/pdf_viewer.mjs';

const PDFJS_PATH = '/static/pdfjs';

GlobalWorkerOptions.workerSrc = `${PDFJS_PATH}/legacy/build/pdf.worker.min.mjs`;

const getElement = (id) => document.getElementById(id);

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
const viewer = new PDFViewer({
  container: getElement('container'),
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  removePageBorders: true,
});
linkService.setViewer(viewer);

/** The app's latest message: `{ uploadId, accessToken }`. */
let source;
/** Undefined before the first message and after a failure. */
let loadingTask;

function showState(id) {
  for (const element of document.querySelectorAll('.state')) {
    element.hidden = element.id !== id;
  }
}

function requestPassword(submitPassword, reason) {
  showState('password');
  getElement('incorrect-password').hidden = reason !== PasswordResponses.INCORRECT_PASSWORD;
  getElement('password').onsubmit = (event) => {
    event.preventDefault();
    showState('loading');
    submitPassword(event.target.elements.password.value);
  };
}

async function loadDocument() {
  showState('loading');
  loadingTask = getDocument({
    url: `/api/v1/uploads/${encodeURIComponent(source.uploadId)}/content`,
    httpHeaders: { Authorization: `Bearer ${source.accessToken}` },
    // One request fetches the whole file, so the token cannot expire between pages.
    disableRange: true,
    isEvalSupported: false,
    cMapUrl: `${PDFJS_PATH}/cmaps/`,
    iccUrl: `${PDFJS_PATH}/iccs/`,
    standardFontDataUrl: `${PDFJS_PATH}/standard_fonts/`,
    wasmUrl: `${PDFJS_PATH}/wasm/`,
  });
  loadingTask.onPassword = requestPassword;
  loadingTask.onProgress = ({ loaded, total }) => {
    document.querySelector('progress').value = total ? loaded / total : 0;
  };
  try {
    const pdfDocument = await loadingTask.promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.pagesPromise;
  } catch (error) {
    await loadingTask.destroy();
    loadingTask = undefined;
    getElement('failure-reason').textContent =
      error.name === 'InvalidPDFException' ? 'This PDF is damaged.' : 'Check your connection and try again.';
    showState('failure');
  }
}

function showPageNumber() {
  getElement('page-indicator').textContent = `Page ${viewer.currentPageNumber} of ${viewer.pagesCount}`;
  showState('page-indicator');
}

function fitPageWidth() {
  viewer.currentScaleValue = 'page-width';
}

function receiveSource(event) {
  source = JSON.parse(event.data);
  if (!loadingTask) {
    void loadDocument();
  }
}

eventBus.on('pagesinit', fitPageWidth);
eventBus.on('pagesinit', showPageNumber);
eventBus.on('pagechanging', showPageNumber);
getElement('retry').addEventListener('click', loadDocument);
window.addEventListener('resize', fitPageWidth);
// Android dispatches the app's message on `document` and iOS on `window`; the capture phase receives both.
window.addEventListener('message', receiveSource, { capture: true });
