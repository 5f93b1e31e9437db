"""Training pipeline of the ginseng detector."""
