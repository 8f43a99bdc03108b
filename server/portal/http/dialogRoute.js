import { submitForm } from "./forms.js";
import { renderView } from "./renderView.js";

/**
 * Adds GET (open) and POST (submit) handlers for a form in the page's dialog.
 *
 * @param {import("express").IRoute} route
 * @param {object} dialog
 * @param {string} dialog.view
 * @param {(request) => object} dialog.getSubject Returns the record to act on, or throws a Refusal.
 * @param {(subject, request) => string} dialog.submit Makes the change and returns its confirmation.
 * @param {Function} runTransaction Makes the ownership check in `getSubject` atomic with `submit`.
 */
export const addDialogRoute = (
  route,
  { view, getSubject, submit },
  runTransaction,
) => {
  const renderDialog = (request, response, errors) =>
    renderView(response, view, {
      subject: getSubject(request),
      action: request.baseUrl + request.path,
      errors,
    });

  route
    .get((request, response) => renderDialog(request, response, {}))
    .post((request, response) =>
      submitForm(response, {
        submit: () => {
          const message = runTransaction(() =>
            submit(getSubject(request), request),
          );
          response.set("HX-Trigger", "saved");
          renderView(response, "common/confirmation", { message });
        },
        renderForm: (errors) => renderDialog(request, response, errors),
      }),
    );
};
