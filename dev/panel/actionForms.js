import {DEMO_TAGS} from '../demoData/index.mjs';

const TAGS_BY_DESCRIPTION = Object.groupBy(DEMO_TAGS, tag => tag.description);

/** Calls `onSubmit` with the value of the child field named "value". */
function ActionForm({buttonLabel, onSubmit, children}) {
  function submitForm(event) {
    event.preventDefault();
    onSubmit(new FormData(event.currentTarget).get('value'));
  }

  return (
    <form className="row" onSubmit={submitForm}>
      {children}
      <button className="button">{buttonLabel}</button>
    </form>
  );
}

function TextField({label}) {
  return (
    <input
      type="text"
      name="value"
      aria-label={label}
      placeholder={label}
      autoComplete="off"
      required
    />
  );
}

export function TagForm({controls}) {
  function holdTag(tagId) {
    if (tagId) {
      controls.nfc.holdTag(tagId);
    } else {
      controls.nfc.failRead('unreadable');
    }
  }

  return (
    <>
      <ActionForm buttonLabel="Hold tag" onSubmit={holdTag}>
        <select name="value" aria-label="Demo tag">
          {Object.entries(TAGS_BY_DESCRIPTION).map(([description, tags]) => (
            <optgroup key={description} label={description}>
              {tags.map(({tagId, label}) => (
                <option key={tagId} value={tagId}>
                  {label}
                </option>
              ))}
            </optgroup>
          ))}
          <option value="">Unreadable tag</option>
        </select>
      </ActionForm>
      <ActionForm buttonLabel="Hold ID" onSubmit={holdTag}>
        <TextField label="Another tag ID" />
      </ActionForm>
    </>
  );
}

export function CodeForm({controls}) {
  return (
    <ActionForm
      buttonLabel="Hold code"
      onSubmit={text => controls.camera.holdCode(text)}>
      <TextField label="Ticket number" />
    </ActionForm>
  );
}

export function PushForm({controls}) {
  function pushRejection(ticketNumber) {
    controls.push.emitTicketRejected({
      ticketId: crypto.randomUUID(),
      ticketNumber,
      rejectReason: 'The load contains engine oil.',
    });
  }

  return (
    <ActionForm buttonLabel="Push rejection" onSubmit={pushRejection}>
      <TextField label="Ticket number" />
    </ActionForm>
  );
}
