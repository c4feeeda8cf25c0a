<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #efe6d9; color: #2a221c; font: 17px/1.5 sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px; border-radius: 18px; background: #f9f3ea">
      <p style="margin: 0; color: #96461c; font-size: 24px; font-weight: 600">manjira</p>
      <p>Namaste. Tap the button to choose a new password.</p>
      <p>
        <a href="{{ reset_url }}" style="display: inline-block; padding: 13px 24px; border-radius: 26px; background: #96461c; color: #fff8f0; font-weight: 600; text-decoration: none">Choose a new password</a>
      </p>
      <p style="margin: 0; color: #62554a; font-size: 15px">
        The link works once, for an hour. If you didn't ask for it, you can ignore this mail. Your password stays the same.
      </p>
    </div>
  </body>
</html>
