const PanelSection = ({ title, error, children }) => (
  <section className="panel-section" aria-label={title}>
    <h2>{title}</h2>
    {children}
    {error && <p role="alert">{error.message}</p>}
  </section>
);

export default PanelSection;
