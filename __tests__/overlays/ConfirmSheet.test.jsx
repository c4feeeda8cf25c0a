import { ConfirmSheet } from '../../src/overlays/ConfirmSheet';
import { pressByRole } from '../support/catalogue';
import { renderWithServices } from '../support/render';

function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderWithServices(
    <ConfirmSheet
      title="Delete playlist?"
      message="This cannot be undone."
      confirmLabel="Delete"
      {...callbacks}
    />,
  );
  return callbacks;
}

test('confirms from the confirmation button', async () => {
  const { onConfirm } = renderSheet();

  await pressByRole('button', 'Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('closes without confirming from "Cancel"', async () => {
  const { onConfirm, onClose } = renderSheet();

  await pressByRole('button', 'Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
