name: anotao-training
channels:
  - conda-forge
dependencies:
  - python=3.12.15
  - pytorch-cpu=2.10.0 # pytorch-gpu on a CUDA host
  - numpy=2.5.4
  - pillow=12.3.0
  - py-opencv=4.13.0=headless*
  - fonttools=4.67.0
  - onnx=1.21.0
  - onnxruntime=1.24.2
  - mypy=1.20.0
  - pytest=9.1.1
  - ruff=0.16.9
variables:
  # Keeps glibc from returning each batch's tensors to the kernel, which slows training on a CPU.
  MALLOC_MMAP_THRESHOLD_: "1000000000"
  MALLOC_TRIM_THRESHOLD_: "4000000000"
